import { config } from 'zod';

// The content security policy forbids the code that zod would otherwise try to generate.
config({ jitless: true });
