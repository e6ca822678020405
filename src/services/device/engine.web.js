import * as z from 'zod';

// Browsers have all of Intl. The page's security policy forbids zod's compiler.
z.config({jitless: true});
