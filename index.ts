import '@/ui/theme/unistyles';

import { createNativeDependencies } from '@/create-native-dependencies';
import { registerApp } from '@/register-app';
import { registerBackgroundTask } from '@/register-background-task';

registerBackgroundTask(createNativeDependencies);
registerApp(createNativeDependencies);
