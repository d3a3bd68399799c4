import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { alertDraftSchema, NEW_ALERT_DRAFT } from '@/models/alerts/alertRule';

/** Holds the draft that the editor and its strait picker share. */
export function AlertFormProvider({ children }: { children: ReactNode }): ReactNode {
  const form = useForm({ resolver: zodResolver(alertDraftSchema), defaultValues: NEW_ALERT_DRAFT });
  return <FormProvider {...form}>{children}</FormProvider>;
}
