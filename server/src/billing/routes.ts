import type { Context } from '../context';
import type { Api } from '../http/Api';

export function billingRoutes(_api: Api, _context: Context): void {}
