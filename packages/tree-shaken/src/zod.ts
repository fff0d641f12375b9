export * as z from './zod/members';
