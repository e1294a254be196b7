import type { PropsWithChildren, ReactNode } from "react";

import { ErrorBoundary } from "react-error-boundary";

import { usePorts } from "../../state/contexts";
import { TroubleScreen } from "./TroubleScreen";

export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  const { crashReports } = usePorts();
  return (
    <ErrorBoundary
      onError={(error) => crashReports.capture(error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <TroubleScreen
          title="Something went wrong"
          onRetry={resetErrorBoundary}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
