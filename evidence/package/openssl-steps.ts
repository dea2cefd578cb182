import type { Translated } from '@core/locale';
import { MAX_MINUTES_FROM_TIMESTAMP } from '../pki/check-ocsp';

const OCSP_SECONDS = MAX_MINUTES_FROM_TIMESTAMP * 60;

interface Step extends Translated {
  commands: string;
}

/** One POSIX shell script, the same for every evidence file: nothing typed by a user is in it. */
export const OPENSSL_STEPS: Step[] = [
  {
    en: 'Gather the trusted certificates. The first check that fails ends the run.',
    es: 'Reúna los certificados de confianza. La primera comprobación que falle lo detiene todo.',
    commands: String.raw`
set -eu; export LC_ALL=C
W=$(mktemp -d); trap 'rm -r "$W"' EXIT
for use in signers timestamps records seals; do cat "$TRUST/$use"/*.pem > "$W/$use"; done
cat "$TRUST"/ocsp/*.pem > "$W/ocsp" 2> /dev/null || true
ONLY="-no-CApath -no-CAstore -partial_chain -purpose any"
refuse() { echo "NO VERIFICADO / NOT VERIFIED: $*" >&2; exit 1; }
sha() { openssl dgst -sha256 -r "$1" | cut -c 1-64; }
asn1() { openssl asn1parse -inform DER -in "$@"; }
seconds() { # of the first time after label $1, with GNU or BSD date
  t=$(sed -n "s/^.*$1: //p" | sed -n '1{s/\.[0-9]*//;p;}'); test -n "$t" || return
  date -u -d "$t" +%s 2> /dev/null || date -j -u -f '%b %e %T %Y GMT' "$t" +%s
}
time_of() { openssl ts -reply -in "$1" -text 2> /dev/null | seconds 'Time stamp'; }`,
  },
  {
    en: 'Define the checks. Each is made as of its time stamp, so it holds after certificates\nexpire. A record is checked with "cms", because providers’ certificates lack the usage\nthat "ts" asks for: its signer must be in records/, its policy in trust.json, and its\nimprint is compared.',
    es: 'Defina las comprobaciones. Cada una se hace a la fecha de su sello de tiempo, así que\nvale aunque los certificados venzan. Una constancia se comprueba con "cms", porque los\ncertificados de los PSC no tienen el uso que pide "ts": su emisor debe estar en\nrecords/, su política en trust.json, y se compara su huella.',
    commands: String.raw`
stamp() { # $1 is a time stamp over the file $2
  openssl ts -verify -in "$1" -data "$2" -CAfile "$W/timestamps" -partial_chain \
    -attime "$(time_of "$1")"
}
record() { # $1 is a NOM-151 record over the file $2
  openssl ts -reply -in "$1" -token_out -out "$W/token"
  openssl cms -verify -inform DER -in "$W/token" -nointern -certfile "$W/records" \
    -CAfile "$W/records" $ONLY -attime "$(time_of "$1")" -out "$W/info"
  asn1 "$W/info" | grep -qi "d=2 .*OCTET STRING.*:$(sha "$2")$"
  policy=$(asn1 "$W/info" | sed -n 's/^.*d=1 .* OBJECT *://p')
  grep -qsF "\"$policy\"" "$TRUST/trust.json" ||
    refuse "política ausente de / policy not in trust.json: $policy"
}
signature() { # $1 signs the file $2, has the time stamp $3 and chains to $4
  cms=$1 content=$2 tsr=$3 roots=$4; shift 4
  at=$(asn1 "$cms" | sed -n 's/^ *\([0-9]*\):d=5 .*OCTET STRING.*/\1/p')
  asn1 "$cms" -strparse "$at" -noout -out "$W/value"
  stamp "$tsr" "$W/value"
  openssl cms -verify -binary -inform DER -in "$cms" -content "$content" \
    -CAfile "$roots" $ONLY -attime "$(time_of "$tsr")" -out /dev/null "$@"
}
statement() { # the statement in the folder $1 names it, its $2 $3 and the original
  grep -qx "participant $(basename "$1")" "$1/statement.txt"
  grep -qx "$2 $(sha "$1/$3")" "$1/statement.txt"
  grep -qx "document $(sha original.pdf)" "$1/statement.txt"
}
terms() { sed '3,4d;/^consent /d' "$1"; } # what all signatories' statements have in common`,
  },
  {
    en: 'The operator’s seal covers all of signed.pdf, and the loose files are the sealed ones.',
    es: 'El sello del operador cubre todo signed.pdf, y los archivos sueltos son los sellados.',
    commands: String.raw`
part() { tail -c "+$(($1 + 1))" signed.pdf | head -c "$2"; }
set -- $(grep -a '^/ByteRange' signed.pdf | tail -n 1 | tr -c 0-9 ' ')
test "$(($3 + $4))" -eq "$(wc -c < signed.pdf)"
{ part 0 "$2"; part "$3" "$4"; } > "$W/sealed"
index=$(grep -abo /Lacre_Files signed.pdf | tail -n 1 | cut -d : -f 1)
part "$index" "$(($2 - index))" | grep '^(' | tr -d '()' > "$W/index"
hex=$(part "$(($2 + 1))" "$(($3 - $2 - 2))")
openssl asn1parse -genstr "FORMAT:HEX,OCT:$hex" -noout -out "$W/wrapped"
tail -c +5 "$W/wrapped" | openssl cms -cmsout -inform DER -outform DER -out "$W/seal"
at=$(asn1 "$W/seal" | grep -A 2 timeStampToken | sed -n '3s/^ *\([0-9]*\):.*/\1/p')
asn1 "$W/seal" -offset "$at" -noout -out "$W/token"
openssl ts -reply -token_in -in "$W/token" -out "$W/seal.tsr"
signature "$W/seal" "$W/sealed" "$W/seal.tsr" "$W/seals" -signer "$W/sealer"
key_of() { openssl x509 -in "$1" -noout -pubkey; }
for revoked in "$TRUST"/revoked/*.pem; do
  test ! -e "$revoked" || test "$(key_of "$revoked")" != "$(key_of "$W/sealer")" ||
    refuse "sello revocado / revoked seal"
done
record signed.pdf.nom151.tsr signed.pdf
while read -r file from size; do part "$from" "$size" | cmp - "$file"; done < "$W/index"`,
  },
  {
    en: 'Every signatory that the statements name, but those who sign by autograph, signed the\noriginal and the statement with an e.firma (not an invoice seal, CSD). It has their tax ID,\nis of no company but the one named, and was not revoked within minutes of signing.',
    es: 'Cada firmante que nombran las declaraciones, salvo los de firma simple, firmó el original\ny la declaración con una e.firma (no un sello de facturación, CSD). Esta tiene su RFC, no\nes de otra empresa que la indicada y no estaba revocada a minutos de la firma.',
    commands: String.raw`
set -- $(grep 'signatures/.*/statement.txt' "$W/index" | sort); terms "$1" > "$W/envelope"
awk -v to="$W/ca" '/BEGIN/ { n++ } { print > (to n) }' chain.pem
grep '^signatory ' "$W/envelope" > "$W/signatories"
while read -r role id character rfc; do
  if grep -q "^simple $id " "$W/envelope"; then continue; fi
  S=signatures/$id; signed_at=$(time_of "$S/document.tsr")
  openssl x509 -inform DER -in "$S/certificate.cer" -out "$W/signer"
  echo "== $role $id $character $rfc"
  openssl x509 -in "$W/signer" -noout -subject -nameopt multiline,utf8,-esc_msb > "$W/name"
  grep commonName "$W/name"; grep "x500UniqueIdentifier .* $rfc" "$W/name"
  company=$(sed -n "s/^represents $id //p" "$W/envelope")
  test -z "$company" || grep -Eq "x500UniqueIdentifier *= ($company|$rfc *$)" "$W/name" ||
    refuse "e.firma de otra empresa / another company's e.firma: $rfc"
  openssl x509 -in "$W/signer" -noout -ext keyUsage | grep -v 'Certificate Sign' |
    grep -q 'Digital Signature, Non Repudiation, .*Data Encipherment, Key Agreement' ||
    refuse "no es una / not an e.firma: $rfc"
  statement "$S" certificate certificate.cer
  terms "$S/statement.txt" | cmp - "$W/envelope"
  set -- "$W/signers" -nointern -certfile "$W/signer"
  signature "$S/document.p7s" original.pdf "$S/document.tsr" "$@"
  signature "$S/statement.p7s" "$S/statement.txt" "$S/statement.tsr" "$@"
  record "$S/document.nom151.tsr" "$S/document.p7s"
  for issuer in "$W"/ca*; do
    openssl verify -CAfile "$issuer" $ONLY -no_check_time "$W/signer" > /dev/null 2>&1 && break
  done
  cat "$issuer" "$W/ocsp" > "$W/responders"
  openssl ocsp -respin "$S/ocsp.der" -issuer "$issuer" -cert "$W/signer" -no_nonce \
    -CAfile "$W/signers" $ONLY -VAfile "$W/responders" -attime "$signed_at" > "$W/status"
  grep -Eq '(^|: )good$' "$W/status"
  checked_at=$(openssl ocsp -respin "$S/ocsp.der" -noverify -text | seconds 'This Update')
  test "$((signed_at - checked_at))" -le ${OCSP_SECONDS}; test "$((checked_at - signed_at))" -le ${OCSP_SECONDS}
done < "$W/signatories"`,
  },
  {
    en: 'Every simple signature (an autograph, which is not an e.firma) and every reviewer’s\napproval is for this envelope, and has its time stamp and its record.',
    es: 'Cada firma simple (autógrafa, que no es una e.firma) y la aprobación de cada revisor son\nde este sobre, y tienen su sello de tiempo y su constancia.',
    commands: String.raw`
autograph() { # in the folder $1
  statement "$1" autograph autograph.png
  stamp "$1/statement.tsr" "$1/statement.txt"
  record "$1/statement.nom151.tsr" "$1/statement.txt"
}
for id in $(sed -n 's/^simple \([^ ]*\).*/\1/p' "$W/envelope"); do
  A=simple-signatures/$id; echo "== firma simple / simple signature $id"
  grep -E "^(signatory $id|simple $id|represents $id) " "$W/envelope"
  grep '^consent ' "$A/statement.txt"
  terms "$A/statement.txt" | cmp - "$W/envelope"
  autograph "$A"
done
for id in $(sed -n 's/^reviewer //p' "$W/envelope"); do
  A=approvals/$id; echo "== reviewer $id"
  approved="^(envelope |reviewer $id|document )"
  grep -E "$approved" "$W/envelope" > "$W/approved"
  grep -E "$approved" "$A/statement.txt" | cmp - "$W/approved"
  autograph "$A"
done
echo 'VERIFICADO / VERIFIED'`,
  },
];
