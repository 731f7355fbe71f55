/** All but the surname, since many Turkish people go by the second of two given names. */
export const givenName = (fullName: string): string => fullName.replace(/ \S+$/, '');
