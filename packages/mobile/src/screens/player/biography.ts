interface BiographyParagraph {
  label?: string;
  text: string;
}

// A label is at most three words, which keeps a sentence that holds a colon in one piece.
const LABELLED_LINE = /^([A-Z][a-z]+(?: [A-Za-z]+){0,2}): (.+)$/;

/** Splits `bioText`, whose paragraphs may start with "Label: ". The one paragraph of several lines lists short facts. */
export function parseBiography(bioText: string): { facts: BiographyParagraph[]; paragraphs: BiographyParagraph[] } {
  const blocks = bioText.split('\n\n').map((block) => block.split('\n').map(parseLine));
  return {
    facts: blocks.filter((lines) => lines.length > 1).flat(),
    paragraphs: blocks.filter((lines) => lines.length === 1).flat(),
  };
}

function parseLine(line: string): BiographyParagraph {
  const [, label, text = line] = LABELLED_LINE.exec(line) ?? [];
  return { label, text };
}
