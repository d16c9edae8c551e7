import { v4 } from 'uuid';

// expo-crypto calls crypto.randomUUID here, which a plain-HTTP address lacks.
export const newId = (): string => v4();
