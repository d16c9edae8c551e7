import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Context } from '../context';

/** An area's routes. Paths are relative to /api, and each needs a token unless its config says `public`. */
export type Routes = (api: Parameters<FastifyPluginAsyncZod>[0], context: Context) => void | Promise<void>;
