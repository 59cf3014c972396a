import type { ComponentClass, ComponentType } from 'react';
import { View } from 'react-native';

const libraryMock: { BottomSheetModal: ComponentClass<{ footerComponent?: ComponentType }> } =
  jest.requireActual('@gorhom/bottom-sheet/mock');

class BottomSheetModal extends libraryMock.BottomSheetModal {
  override render() {
    const Footer = this.props.footerComponent;
    return (
      <>
        {super.render()}
        {Footer && <Footer />}
      </>
    );
  }
}

/** The library's own mock, plus the footer that it leaves out. */
export const fakeBottomSheet = {
  __esModule: true,
  ...libraryMock,
  BottomSheetModal,
  BottomSheetFooter: View,
};
