import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { isWholeCity } from '../../../rules/areas';
import { useAreaNearMe, usePlaceSuggestions } from '../../hooks/areas';
import { useChosenArea } from '../../stores/area';
import { colors } from '../../theme';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import QueryView from '../common/QueryView';
import StateMessage from '../common/StateMessage';
import Text from '../common/Text';
import TextBox from '../common/TextBox';

const Places = ({ title, places, onChoose }) =>
  places.length > 0 && (
    <View>
      {title && <Text variant="label">{title}</Text>}
      {places.map((area) => (
        <ListRow
          key={area.geohash + area.name}
          icon={isWholeCity(area) ? 'city-variant-outline' : 'map-marker-outline'}
          title={area.name}
          detail={isWholeCity(area) ? area.state : `${area.city}, ${area.state}`}
          trailing={null}
          onPress={() => onChoose(area)}
        />
      ))}
    </View>
  );

// A position may be coarse, so the area at it is offered and never chosen for the user.
const Shortcuts = ({ onChoose }) => {
  const recent = useChosenArea((state) => state.recent);
  const { data, error, isPending, mutate } = useAreaNearMe();
  return (
    <>
      <Button
        title="Use my location"
        icon="crosshairs-gps"
        variant="secondary"
        loading={isPending}
        onPress={() => mutate()}
      />
      {error && <Notice tone="caution" message={error.message} />}
      <Places title="Is this where you are?" places={data ? [data] : []} onChoose={onChoose} />
      <Places title="Recent" places={recent} onChoose={onChoose} />
    </>
  );
};

const AreaPicker = ({ citiesOnly = false, onChoose }) => {
  const [typed, setTyped] = useState('');
  const suggestions = usePlaceSuggestions(typed, { citiesOnly });
  const label = citiesOnly ? 'City or town' : 'Locality, town or PIN code';

  return (
    <>
      <TextBox
        label={label}
        placeholder={label}
        icon="magnify"
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        autoFocus
        maxLength={100}
      />
      {citiesOnly || typed.trim() ? (
        <QueryView
          query={suggestions}
          skeleton={<ActivityIndicator aria-label="Searching" color={colors.brand} />}
        >
          {(places) =>
            places.length > 0 ? (
              <Places places={places} onChoose={onChoose} />
            ) : (
              <StateMessage
                icon="map-search-outline"
                title="No place by that name"
                message="Check the spelling, or try a PIN code or a place nearby."
              />
            )
          }
        </QueryView>
      ) : (
        <Shortcuts onChoose={onChoose} />
      )}
    </>
  );
};

export default AreaPicker;
