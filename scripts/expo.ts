import { runExpo } from './run';

runExpo(...process.argv.slice(2));
