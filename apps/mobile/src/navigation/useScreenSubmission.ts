import { useNavigation } from "@react-navigation/native";

import { type Submission, useSubmission } from "../state/useSubmission";

/** For a form that closes once saved. A tap that lands while it is closing does nothing. */
export function useScreenSubmission(): Submission {
  const navigation = useNavigation();
  const submission = useSubmission();
  return {
    ...submission,
    async run(action) {
      if (navigation.isFocused()) await submission.run(action);
    },
  };
}
