import { loadLater } from '@/components/ui/loadLater';

export default loadLater(async () => (await import('@/components/account/CredentialsScreen')).SignUpScreen);
