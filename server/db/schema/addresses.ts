/** One street within one suburb and postcode. Text that the file lacks is empty, never null. */
export interface StreetRow {
  /** Made from the name and the area, so that importing again finds the same row. */
  id: number;
  /** The name's key without its type: "barkly" for Barkly Street. */
  stem: string;
  name: string;
  city: string;
  cityKey: string;
  region: string;
  postcode: string;
  /** Where one of its houses is. */
  lat: number;
  lng: number;
}

export interface HouseRow {
  streetId: number;
  /** Without any unit: "12", "12a" or "244-246". */
  number: string;
  firstNumber: number;
  lastNumber: number;
  lat: number;
  lng: number;
}

export interface AddressTables {
  streets: StreetRow;
  houses: HouseRow;
}
