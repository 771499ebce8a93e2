const CEP_PATTERN = /^\d{5}-?\d{3}$/;

export function formatDecimal(number, minimumFractionDigits = 0) {
  const [integerPart, fractionPart] = number.toFixed(6).split('.');
  const fraction = fractionPart.replace(/0+$/, '').padEnd(minimumFractionDigits, '0');
  return integerPart.replace(/\B(?=(\d{3})+$)/g, '.') + (fraction && `,${fraction}`);
}

export function formatPointAmount(cents) {
  return (cents / 100).toFixed(2);
}

export function formatCnpj(cnpj) {
  return cnpj.replace(/^(.{2})(.{3})(.{3})(.{4})/, '$1.$2.$3/$4-');
}

export function formatAccessKey(accessKey) {
  return accessKey.match(/.{1,4}/g).join(' ');
}

/** Formats the local part of the ISO 8601 `issuedAt` as `DD/MM/YYYY HH:mm:ss`. */
export function formatLocalTime(issuedAt) {
  return `${issuedAt.slice(0, 10).split('-').reverse().join('/')} ${issuedAt.slice(11, 19)}`;
}

/** Splits `street, number, [complement], neighborhood, [CEP], municipality, UF`. */
export function splitAddress(address) {
  const parts = address.split(',').map((part) => part.trim());
  const [street, number, ...remainingParts] = parts.filter((part) => part && !CEP_PATTERN.test(part));
  const [uf, municipality, neighborhood, ...complementParts] = remainingParts.reverse();
  const cep = parts.find((part) => CEP_PATTERN.test(part));
  return {
    street,
    number,
    complement: complementParts.reverse().join(', '),
    neighborhood,
    cep,
    municipality,
    uf,
  };
}
