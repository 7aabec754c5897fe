export { PlanLinkScreen as default } from '@/screens/plan-link/PlanLinkScreen';
