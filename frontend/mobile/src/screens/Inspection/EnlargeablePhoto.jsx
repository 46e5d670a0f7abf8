import { useState } from 'react';
import { Image, Modal, Pressable, StyleSheet } from 'react-native';

export default function EnlargeablePhoto({ uri, label }) {
  const [enlarged, setEnlarged] = useState(false);
  const close = () => setEnlarged(false);
  const picture = (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode="contain"
      style={styles.fill}
    />
  );

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => setEnlarged(true)}
        style={({ pressed }) => [styles.fill, pressed && styles.pressed]}
      >
        {picture}
      </Pressable>
      <Modal
        visible={enlarged}
        animationType="fade"
        supportedOrientations={['portrait', 'landscape']}
        onRequestClose={close}
      >
        <Pressable
          role="button"
          aria-label="Close the photo"
          onPress={close}
          style={[styles.fill, styles.backdrop]}
        >
          {picture}
        </Pressable>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pressed: { opacity: 0.7 },
  backdrop: { backgroundColor: 'black' },
});
