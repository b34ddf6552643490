export const FILL_MS = 600;

export type StepperFillProps = {
  percent: number;
  style: { height: number; backgroundColor: string };
};
