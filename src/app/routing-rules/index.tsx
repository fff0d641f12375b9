export { RoutingRulesScreen as default } from '@/features/routing-rules/routing-rules-screen';
