export { answersSchema } from './routes.js';
