import * as z from 'zod';

// zod probes `new Function` to compile its parsers, which the viewer's CSP reports as a violation.
z.config({ jitless: true });
