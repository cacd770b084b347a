import { seedReferenceData } from '../src/database/seedReferenceData.js';
import { runDatabaseCommand } from '../src/runCommand.js';

await runDatabaseCommand(seedReferenceData);
console.log('The exercise catalog and generic foods are current.');
