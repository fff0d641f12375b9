import { useRouter } from 'expo-router';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { Chip } from '@/ui/components/controls/chip';
import { ChipRow } from '@/ui/components/controls/chip-row';

interface ServiceSwitcherProps {
  services: Service[];
  selectedId: string;
}

/** Sets the route's `serviceId` parameter. */
export function ServiceSwitcher({ services, selectedId }: ServiceSwitcherProps): ReactNode {
  const router = useRouter();

  return (
    <ChipRow>
      {services.map(({ id, name }) => (
        <Chip
          key={id}
          icon={Server}
          label={name}
          isSelected={id === selectedId}
          onPress={() => router.setParams({ serviceId: id })}
        />
      ))}
    </ChipRow>
  );
}
