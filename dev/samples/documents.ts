import type { ExternalFile } from '../fakes/fake-sharing';

const MEBIBYTE = 1024 * 1024;

const TRAIL_MAP_CONTENT = `0.87 0.93 0.91 rg 40 40 515 280 re f
0.29 0.63 0.66 rg 90 110 m 120 190 260 170 280 110 c 260 50 110 50 90 110 c f
0.71 0.34 0.23 RG 3 w [8 6] 0 d 110 190 m 220 300 330 90 500 280 c S
0.05 0.42 0.38 rg BT /F1 24 Tf 40 350 Td (Lake camp to the ridge, 6.5 km) Tj ET`;

/** A one-page PDF, padded with white space so that its transfer shows progress. */
export function createTrailMap(paddingBytes: number): ExternalFile {
  const content = TRAIL_MAP_CONTENT + ' '.repeat(paddingBytes);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 420] /Contents 5 0 R /Resources << /Font << /F1 4 0 R >> >> >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  const bytes = new TextEncoder().encode(body + crossReferences + trailer);
  return { name: 'trail-map.pdf', mime: 'application/pdf', bytes };
}

export function createSampleDocuments(): ExternalFile[] {
  return [
    createTrailMap(Math.round(8.4 * MEBIBYTE)),
    {
      name: 'packing-list.txt',
      mime: 'text/plain',
      bytes: new TextEncoder().encode('Tent\nTorch\nWater filter\nMarshmallows\n'),
    },
    { name: 'drone-footage.mov', mime: 'video/quicktime', bytes: new Uint8Array(16 * MEBIBYTE) },
  ];
}
