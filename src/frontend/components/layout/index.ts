export { Body, FormBody, Toolbar, useContentPadding } from './Body';
export { Header, HeaderButton, HeaderPill } from './Header';
export { ListBody } from './ListBody';
export { AboveBar, PlusButton } from './PlusButton';
export { ActionBar, Screen } from './Screen';
