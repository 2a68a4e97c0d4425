export function dialerLink(phone: string): string {
  return `tel:${phone}`;
}

/** A web link: the phone hands it to WhatsApp where that is installed, else to the browser. */
export function whatsappLink(phone: string): string {
  return `https://wa.me/${phone.replace(/\D/g, '')}`;
}

export function instagramLink(handle: string): string {
  return `https://www.instagram.com/${encodeURIComponent(handle)}`;
}
