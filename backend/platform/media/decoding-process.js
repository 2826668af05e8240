import { fullJpeg } from './jpeg.js';

process.stdout.write(await fullJpeg(process.argv[2]));
