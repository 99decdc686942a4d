import Row from '../../common/Row';
import ZoomedDocument from './ZoomedDocument';

/** `{"Evidence 1": url, "Evidence 2": url}`, or just the noun if there is one. */
export const numbered = (noun, urls) =>
  Object.fromEntries(
    urls.map((url, index) => [urls.length > 1 ? `${noun} ${index + 1}` : noun, url]),
  );

/** Private pictures, two abreast where there is room. `urls` maps each caption to its picture. */
const Documents = ({ urls }) =>
  Object.keys(urls).length > 0 && (
    <Row wrap gap={12}>
      {Object.entries(urls).map(([label, url]) => (
        <ZoomedDocument key={label} label={label} url={url} />
      ))}
    </Row>
  );

export default Documents;
