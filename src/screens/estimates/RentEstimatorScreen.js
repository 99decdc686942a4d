import { useState } from 'react';
import { Keyboard } from 'react-native';
import { areaLabel, isWholeCity } from '../../../rules/areas';
import { estimateInput } from '../../../rules/estimates';
import { FURNISHINGS, typesFor } from '../../../rules/listings';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import EstimateResult from '../../components/estimates/EstimateResult';
import RecentEstimates from '../../components/estimates/RecentEstimates';
import AreaField from '../../components/form/AreaField';
import ChoiceField from '../../components/form/ChoiceField';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import { useAskEstimate } from '../../hooks/estimates';
import { useServerForm } from '../../hooks/forms';
import { useChosenArea } from '../../stores/area';

// The middle of a city says little about its rents, so only a locality is filled in.
const placeOf = (area) =>
  area && !isWholeCity(area)
    ? { areaName: areaLabel(area), lat: area.lat, lon: area.lon }
    : { areaName: '', lat: null, lon: null };

const RentEstimatorScreen = () => {
  const area = useChosenArea((chosen) => chosen.area);
  const ask = useAskEstimate();
  const [shown, setShown] = useState(null);
  const form = useServerForm({
    schema: estimateInput,
    defaultValues: { ...placeOf(area), type: null, furnishing: null, sqft: '' },
    send: (home, attemptKey) => {
      Keyboard.dismiss();
      // The last answer must not pass for this one's if this one fails.
      setShown(null);
      return ask(home, attemptKey);
    },
    onDone: setShown,
  });

  const reopen = (estimate) => {
    form.reset(estimateInput.parse(estimate));
    // A copy, so that the one already open is brought into sight again.
    setShown({ ...estimate });
  };

  return (
    <Screen title="Rent estimator" subtitle="What homes nearby are asking">
      <Scroller>
        <AreaField form={form} label="Locality" />
        <ChoiceField form={form} name="type" label="Type" options={typesFor('rental')} />
        <ChoiceField form={form} name="furnishing" label="Furnishing" options={FURNISHINGS} />
        <TextField
          form={form}
          name="sqft"
          label="Floor area in sq ft"
          hint="Gives a closer figure for your home."
          inputMode="numeric"
          optional
        />
        <SubmitButton form={form} title="Estimate rent" />
        {shown && <EstimateResult estimate={shown} />}
        <RecentEstimates onOpen={reopen} />
      </Scroller>
    </Screen>
  );
};

export default RentEstimatorScreen;
