import { useMutation } from '@tanstack/react-query';

interface WidgetChange {
  hasFailed: boolean;
  /** Ignored while an earlier change is pending, and after one has succeeded. */
  submitChange: (writeChange: () => Promise<void>) => void;
}

/** Stores the one change that a picker makes, then calls onStored if the picker is still open. */
export function useWidgetChange(onStored: () => void): WidgetChange {
  const { mutate, isPending, isSuccess, isError } = useMutation({
    mutationFn: (writeChange: () => Promise<void>) => writeChange(),
  });
  return {
    hasFailed: isError,
    submitChange(writeChange) {
      if (!isPending && !isSuccess) mutate(writeChange, { onSuccess: () => onStored() });
    },
  };
}
