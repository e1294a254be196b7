export type SystemPickerProps = {
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onPick(value: Date): void;
  onDismiss(): void;
};
