import ContentEvidence from './ContentEvidence';

const PersonEvidence = ({ details: { title: name, text: city, photos } }) => (
  <ContentEvidence
    details={{ photos }}
    facts={{
      'Name on the profile': name,
      City: city,
      'Profile photo': photos.length === 0 && 'None',
    }}
  />
);

export default PersonEvidence;
