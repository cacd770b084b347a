import { timeSquatSet } from './timeSquatSet';

timeSquatSet().then((frameMs) => console.log(JSON.stringify(frameMs)));
