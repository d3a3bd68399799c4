import { useFormContext, useWatch } from 'react-hook-form';

import type { AlertDraft } from '@/models/alerts/alertRule';

interface StraitSelection {
  straitIds: string[];
  /** Also sets straitChanges, which is true exactly when a strait is selected. */
  setStraitIds: (straitIds: string[]) => void;
}

export function useStraitSelection(): StraitSelection {
  const { control, setValue, clearErrors } = useFormContext<AlertDraft>();
  return {
    straitIds: useWatch({ control, name: 'straitIds' }),
    setStraitIds(straitIds) {
      setValue('straitIds', straitIds, { shouldDirty: true });
      setValue('straitChanges', straitIds.length > 0, { shouldDirty: true });
      clearErrors('fronts');
    },
  };
}
