import { useLocalSearchParams, useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';

import { isCompanion } from '@/connections/companion-service';
import { ScanCodeRow } from '@/features/scanner/scan-code-row';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { SearchField } from '@/ui/components/fields/search-field';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { ServiceLogo } from '../service-logo';
import { listServiceGroups } from './service-groups';
import { useOpenServiceForm } from './use-open-service-form';

export function ServicePickerScreen(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { capability } = useLocalSearchParams<{ capability?: string }>();
  const openServiceForm = useOpenServiceForm();
  const [query, setQuery] = useState('');
  const groups = listServiceGroups({ query, capability }, formatMessage);

  function openScanner(): void {
    router.replace('/scanner');
  }

  return (
    <>
      <ScreenHeader title={formatMessage('serviceState.addService')} />
      <ScrollScreen>
        <SearchField placeholder={formatMessage('servicePicker.search')} value={query} onChangeText={setQuery} />
        {query === '' && (
          <ListGroup>
            <ScanCodeRow subtitle={formatMessage('scanner.description')} onPress={openScanner} />
          </ListGroup>
        )}
        {groups.map(({ category, definitions }) => (
          <Section key={category} title={formatMessage(`servicePicker.category.${category}`)}>
            <ListGroup>
              {definitions.map(({ type, displayName }) => (
                <ListRow
                  key={type}
                  leading={<ServiceLogo type={type} />}
                  title={displayName}
                  subtitle={formatMessage(`service.${type}.description`)}
                  onPress={isCompanion({ type }) ? openScanner : () => openServiceForm(type)}
                />
              ))}
            </ListGroup>
          </Section>
        ))}
        {groups.length === 0 && (
          <StateMessage
            layout="card"
            icon={SearchX}
            title={formatMessage('servicePicker.noMatch.title')}
            message={formatMessage('servicePicker.noMatch.message')}
            action={{ label: formatMessage('servicePicker.showAll'), onPress: () => setQuery('') }}
          />
        )}
      </ScrollScreen>
    </>
  );
}
