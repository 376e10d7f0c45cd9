export { History } from './History';
export { HistoryLink, openHistory } from './HistoryLink';
export { Outline } from './Outline';
