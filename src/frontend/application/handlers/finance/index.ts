import { accountHandlers } from './accounts';
import { billHandlers } from './bills';
import { budgetHandlers } from './budget';
import { currencyHandlers } from './currency';
import { envelopeHandlers } from './envelopes';
import { goalEditorHandlers } from './goalEditor';
import { goalMoneyHandlers } from './goalMoney';
import { incomePlanHandlers } from './incomePlan';
import { transactionHandlers } from './transactions';

export const financeHandlers = {
  ...accountHandlers,
  ...transactionHandlers,
  ...billHandlers,
  ...incomePlanHandlers,
  ...budgetHandlers,
  ...envelopeHandlers,
  ...goalEditorHandlers,
  ...goalMoneyHandlers,
  ...currencyHandlers,
};
