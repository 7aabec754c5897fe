export { ForecastScreen as default } from '@/screens/forecast/ForecastScreen';
