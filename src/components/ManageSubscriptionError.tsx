import { Notice } from './Notice';

export function ManageSubscriptionError() {
  return (
    <Notice message="No se ha podido abrir la tienda. Busca «Suscripciones» en App Store o Google Play." />
  );
}
