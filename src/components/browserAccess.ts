/** Phones have their own focus ring and keys; see the web twin. */
export {};
