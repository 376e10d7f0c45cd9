export { DownloadFarm } from './DownloadFarm';
