export function ReminderTools(_props: {onDone: () => void}): null {
  return null;
}
