// A browser runs nothing of a closed tab.
export {};
