export interface DeviceLocale {
  /** BCP 47, such as `de-DE`. */
  tag: string;
  /** ISO 3166, two letters. */
  country: string;
  currency: string;
  /** IANA, such as `Europe/Berlin`. */
  zone: string;
  uses24HourClock: boolean;
  decimalSeparator: string;
}

export interface LocaleSource {
  /** Read again whenever the app becomes active: phones announce no change. */
  current(): DeviceLocale;
}
