export { BarChart, type BarGroup } from './BarChart';
export { LineChart } from './LineChart';
