import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactNode } from 'react';

import { downloadCategoriesQuery } from '@/connections/queries/download-client-queries';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { useWriteBlock } from '@/connections/use-service-mutation';
import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { PickerRow } from '@/ui/components/lists/picker-row';

interface CategoryPickerProps {
  /** A client that has the feature `categories`. */
  service: Service;
  value: string | undefined;
  isDisabled?: boolean;
  onChange: (category: string | undefined) => void;
}

export function CategoryPicker({ service, value, isDisabled = false, onChange }: CategoryPickerProps): ReactNode {
  const { formatMessage } = useI18n();
  const { data: categories = [] } = useServiceQuery(downloadCategoriesQuery, { service, parameters: {} });
  const writeBlock = useWriteBlock(service.id);

  return (
    <PickerRow
      title={formatMessage('downloads.category')}
      options={[
        { value: undefined, label: formatMessage('downloads.category.none') },
        ...uniq(compact([...categories, value])).map((category) => ({ value: category, label: category })),
      ]}
      value={value}
      isDisabled={isDisabled || writeBlock !== undefined}
      onChange={onChange}
    />
  );
}
