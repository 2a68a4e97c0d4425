import pick from 'lodash/pick';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/form-frames';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { problem } from '@/domain/refusal';
import { packageTermsSchema } from '@/domain/studio/packages';
import { callServer } from '@/services/server';

import type { PackageSheetProps } from './extend-package-sheet';
import { TermsFields } from './terms-fields';

export function EditPackageSheet({ sold, onClose }: PackageSheetProps): ReactElement {
  const { t } = useTranslation('studio');
  const form = useSchemaForm({
    schema: packageTermsSchema.refine(
      ({ endDate }) => endDate <= sold.endDate,
      problem('extendInstead', ['endDate']),
    ),
    defaults: pick(sold, 'name', 'totalSessions', 'startDate', 'endDate'),
    onSubmit: (terms) =>
      callServer('updatePackage', { ...terms, packageId: sold.id }).then(onClose),
  });
  return (
    <FormSheet title={t('package.edit')} form={form} onClose={onClose}>
      <TermsFields control={form.control} />
    </FormSheet>
  );
}
