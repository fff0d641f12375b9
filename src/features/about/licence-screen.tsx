import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/ui/components/layout/card';
import { Text } from '@/ui/components/text';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';
import licences from '@assets/licences.json';

export function LicenceScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ name?: string }>();
  const licence = licences.find(({ name }) => name === parameters.name);

  if (!licence) {
    return <Redirect href="/settings/about" />;
  }
  return (
    <>
      <ScreenHeader title={licence.name} subtitle={licence.licenceName} />
      <ScrollScreen>
        <Card>
          <Text selectable variant="paragraph" accessibilityLanguage="en">
            {licence.paragraphs.join('\n\n')}
          </Text>
        </Card>
      </ScrollScreen>
    </>
  );
}
