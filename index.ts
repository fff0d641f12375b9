import '@/ui/theme/unistyles';

import { createNativeDependencies } from '@/create-native-dependencies';
import { registerApp } from '@/register-app';

registerApp(createNativeDependencies);
