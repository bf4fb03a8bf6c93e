import * as z from 'zod';

// The Content-Security-Policy forbids `new Function`, which zod uses to compile schemas.
z.config({ jitless: true });
