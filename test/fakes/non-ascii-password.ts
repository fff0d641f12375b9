/** The password of the fake servers, so that every test that signs in also checks the password's encoding. */
export const NON_ASCII_PASSWORD = ' pä:ss "wörd"&=+%密 ';
