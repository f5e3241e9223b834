import * as z from 'zod';

// The content security policy forbids eval. zod reads this option as each schema is created.
z.config({ jitless: true });
