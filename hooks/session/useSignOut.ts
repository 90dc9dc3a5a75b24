import { useServices } from '@/context/ServicesContext';

export function useSignOut(): () => void {
  const { session } = useServices();
  return () => void session.signOut('manual');
}
