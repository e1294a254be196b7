import { type ReactNode, useEffect } from "react";

import { LIMITS } from "@jotwren/domain/limits";
import { INTENSITIES } from "@jotwren/domain/note";
import { useController } from "react-hook-form";
import { Keyboard, View } from "react-native";

import { Card } from "../common/Card";
import { FormField } from "../common/FormField";
import { Segments } from "../common/Segments";
import { SwitchRow } from "../common/SwitchRow";
import { Text } from "../common/Text";
import { INTENSITY_LABELS } from "./kinds";
import type { DraftForm } from "./useDraftForm";

const INTENSITY_OPTIONS = INTENSITIES.map((value) => ({
  value,
  label: INTENSITY_LABELS[value],
}));

export function ToughMomentFields({
  control,
}: Pick<DraftForm, "control">): ReactNode {
  const tough = useController({ control, name: "tough" }).field;
  const intensity = useController({ control, name: "intensity" });
  const intensityError = intensity.fieldState.error;

  // The keyboard would hide the field that blocks Send.
  useEffect(() => {
    if (intensityError) Keyboard.dismiss();
  }, [intensityError]);

  return (
    <Card>
      <SwitchRow
        label="Tough moment"
        value={tough.value}
        onChange={tough.onChange}
      />
      {tough.value && (
        <View className="gap-3 px-4 pb-4">
          <View className="gap-1.5">
            <Text variant="label">Intensity</Text>
            <Segments
              label="Intensity"
              options={INTENSITY_OPTIONS}
              value={intensity.field.value}
              onChange={intensity.field.onChange}
              error={intensityError?.message}
            />
          </View>
          <FormField
            control={control}
            name="before"
            label="Before"
            placeholder="What led up to it?"
            multiline
            limit={LIMITS.noteText}
          />
          <FormField
            control={control}
            name="after"
            label="After"
            placeholder="How did it end? What was done?"
            multiline
            limit={LIMITS.noteText}
          />
        </View>
      )}
    </Card>
  );
}
