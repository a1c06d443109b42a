export const parseNotes = html => [[{ text: html }]];
export const toPlainText = html => html;
