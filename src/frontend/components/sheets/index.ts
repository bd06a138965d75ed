export { type Choice, ChoiceSheet, Choices } from './ChoiceSheet';
export { ConfirmSheet } from './ConfirmSheet';
export { CurrencySheet } from './CurrencySheet';
export { DaySheet } from './DaySheet';
export { MenuSheet } from './MenuSheet';
export { SearchSheet } from './SearchSheet';
export { Sheet } from './Sheet';
export { SheetRow } from './SheetRow';
export { TimeSheet } from './TimeSheet';
